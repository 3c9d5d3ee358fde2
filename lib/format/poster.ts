import type { Agent } from '@/domain/agents/agent';
import type { Language } from '@/domain/language';
import { getPricePerM2, type Listing } from '@/domain/listings/listing';
import { maskPhonesInText } from '@/domain/phonesInText';

import { i18n } from '../i18n';
import { formatLayout, formatListingName } from './listing';
import { formatFloor, formatListingField, type ListingField } from './listingFields';
import { formatPricePerM2 } from './money';
import { joinFacts } from './text';

const FACT_FIELDS = ['areaM2', 'orientations', 'propertyType'] as const satisfies ListingField[];
const MAX_FACT_COUNT = 3;

/** All the text that a poster or its text version shows. Unknown text is empty. */
export interface PosterContent {
  kind: string;
  name: string;
  headline: string;
  location: string;
  price: string;
  unitPrice: string;
  facts: { label: string; value: string }[];
  tags: string[];
  description: string;
  verification: string;
  agentName: string;
  storeName: string;
  license: string;
}

function maskPhones(text: string): string {
  return maskPhonesInText(text).text;
}

function listFacts(listing: Listing, language: Language): PosterContent['facts'] {
  const t = i18n.getFixedT(language);
  return [
    { label: t('poster.layoutFact'), value: formatLayout(listing, language) ?? '' },
    ...FACT_FIELDS.map((field) => ({
      label: t(`property.fields.${field}`),
      value: formatListingField(listing, field, language) ?? '',
    })),
  ]
    .filter(({ value }) => value !== '')
    .slice(0, MAX_FACT_COUNT);
}

function listTags(listing: Listing, language: Language): string[] {
  const t = i18n.getFixedT(language);
  const { holdingPeriod, isOnlyHome, decoration, hasLift, yearBuilt } = listing;
  return [
    holdingPeriod === 'twoYears' && t('poster.tags.twoYears'),
    holdingPeriod === 'fiveYears' && t(isOnlyHome ? 'poster.tags.fiveYearsOnlyHome' : 'poster.tags.fiveYears'),
    formatListingField(listing, 'rentalType', language),
    formatFloor(listing, language),
    decoration && t('poster.tags.decoration', { decoration: t(`property.decorations.${decoration}`) }),
    hasLift && t('poster.tags.lift'),
    yearBuilt && t('poster.tags.yearBuilt', { year: yearBuilt }),
  ].filter((tag) => typeof tag === 'string');
}

/** Reads only public fields, and masks any phone number that the agent typed into them. */
export function buildPosterContent(listing: Listing, agent: Agent, language: Language): PosterContent {
  const t = i18n.getFixedT(language);
  const name = formatListingName(listing, language);
  const pricePerM2 = listing.kind === 'sale' ? getPricePerM2(listing) : null;

  function formatReference(label: string, reference: string): string {
    return reference && `${label} ${maskPhones(reference)}`;
  }

  return {
    kind: t(`property.kinds.${listing.kind}`),
    name: maskPhones(name),
    headline: maskPhones(listing.title.startsWith(name) ? listing.title.slice(name.length).trim() : listing.title),
    location: joinFacts([formatListingField(listing, 'district', language), maskPhones(listing.address)]),
    price: formatListingField(listing, 'price', language) ?? t('poster.priceOnRequest'),
    unitPrice: pricePerM2 ? formatPricePerM2(pricePerM2, language) : '',
    facts: listFacts(listing, language),
    tags: listTags(listing, language),
    description: maskPhones(listing.description),
    verification: formatReference(t('property.fields.listingVerificationNumber'), listing.listingVerificationNumber),
    agentName: maskPhones(agent.name),
    storeName: maskPhones(agent.storeName ?? ''),
    license: formatReference(t('poster.license'), agent.licenseNumber),
  };
}

export function formatPosterText(content: PosterContent, language: Language): string {
  const t = i18n.getFixedT(language);
  const paragraphs = [
    [t('poster.textHeading', { kind: content.kind, name: content.name }), content.headline],
    [
      joinFacts([content.price, content.unitPrice]),
      ...content.facts.map((fact) => t('poster.textFact', fact)),
      joinFacts(content.tags),
      content.location,
    ],
    [content.description],
    [t('poster.invitation'), joinFacts([content.agentName, content.storeName]), content.license, content.verification],
  ];
  return paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
