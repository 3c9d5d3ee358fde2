import { useTranslation } from 'react-i18next';

import { CLIENT_COLUMNS } from '@/domain/spreadsheets/clientColumns';
import type { ExportColumn } from '@/domain/spreadsheets/column';
import { CHARGE_COLUMNS, DEAL_COLUMNS } from '@/domain/spreadsheets/exportColumns';
import { LISTING_COLUMNS } from '@/domain/spreadsheets/listingColumns';
import { buildExportRows } from '@/domain/spreadsheets/workbook';
import { QUERIES } from '@/domain/wallet/queries';
import type { ClickCharge } from '@/domain/wallet/wallet';
import { fetchDocuments } from '@/lib/api/queries';
import { formatListingName } from '@/lib/format/listing';
import { useLanguage } from '@/lib/i18n';
import { useServices } from '@/lib/services/context';

import { useAccount } from './useAccount';
import { useIsOnline } from './useConnection';
import { useToday } from './useNow';
import { useRecords } from './useRecords';
import { useShareWorkbook } from './useShareWorkbook';

interface RecordExport {
  name: 'clients' | 'listings' | 'deals' | 'charges';
  /** Undefined until the rows are on the phone. */
  rowCount?: number;
  isAvailable: boolean;
  shareExport: () => Promise<void>;
}

/** Lists the exports of the agent's own records. All but the charges come from the mirror and work offline. */
export function useExports(): RecordExport[] {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const { firebase } = useServices();
  const { agentId } = useAccount();
  const isOnline = useIsOnline();
  const shareWorkbook = useShareWorkbook();
  const resources = { clients: useRecords('clients'), listings: useRecords('listings'), deals: useRecords('deals') };
  const listingNames = new Map(
    resources.listings.data.map((listing) => [listing.id, formatListingName(listing, language)]),
  );
  const clientNames = new Map(resources.clients.data.map(({ id, name }) => [id, name]));

  function addListingName<Item extends { listingId: string }>(item: Item): Item & { listingName: string } {
    return { ...item, listingName: listingNames.get(item.listingId) ?? '' };
  }

  function shareItems<Item>(name: RecordExport['name'], columns: ExportColumn<Item>[], items: Item[]): Promise<void> {
    const fileStem = `${t('common.appName')} ${t(`spreadsheets.export.${name}`)} ${today}`;
    return shareWorkbook(fileStem, buildExportRows(columns, items, language));
  }

  function buildMirrorExport<Item extends { createdAt: number }>(
    name: keyof typeof resources,
    columns: ExportColumn<Item>[],
    items: Item[],
  ): RecordExport {
    const isAvailable = resources[name].status === 'ready';
    return {
      name,
      isAvailable,
      rowCount: isAvailable ? items.length : undefined,
      shareExport: () =>
        shareItems(
          name,
          columns,
          [...items].sort((left, right) => right.createdAt - left.createdAt),
        ),
    };
  }

  async function shareCharges(): Promise<void> {
    const charges = await fetchDocuments<ClickCharge>(firebase, {
      definition: QUERIES.chargesOfAgent,
      values: [agentId],
    });
    await shareItems('charges', CHARGE_COLUMNS, charges.map(addListingName));
  }

  const listings = resources.listings.data.filter(({ status }) => status !== 'removed');
  const dealRows = resources.deals.data.map((deal) => ({
    ...addListingName(deal),
    clientName: clientNames.get(deal.clientId ?? '') ?? '',
  }));
  return [
    buildMirrorExport('clients', Object.values(CLIENT_COLUMNS), resources.clients.data),
    buildMirrorExport('listings', Object.values(LISTING_COLUMNS), listings),
    buildMirrorExport('deals', DEAL_COLUMNS, dealRows),
    { name: 'charges', isAvailable: isOnline, shareExport: shareCharges },
  ];
}
