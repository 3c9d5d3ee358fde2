import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRecord } from '@/hooks/useRecords';

import { TextButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { SelectField } from '../ui/Field';
import { FormTextField } from '../ui/FormTextField';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { SectionHeader } from '../ui/SectionHeader';
import { ListingTextField, type SectionProps } from './fields';
import { SameUnitNotice } from './SameUnitNotice';

interface PrivateCardProps extends SectionProps {
  listingId: string;
}

/** The app holds a stored number only in masked form, so it can be replaced or removed but not edited. */
function OwnerPhoneField({ form, listingId }: PrivateCardProps): ReactNode {
  const { t } = useTranslation();
  const storedPhone = useRecord('listings', listingId).data?.propertyOwnerPhoneMasked;
  const ownerPhone = useWatch({ control: form.control, name: 'ownerPhone' });
  const label = t('property.fields.propertyOwnerPhoneMasked');

  function setOwnerPhone(phone: string): void {
    form.setValue('ownerPhone', phone, { shouldValidate: true });
  }

  if (ownerPhone === storedPhone) {
    return (
      <SelectField label={label} value={storedPhone} placeholder="" icon="pencil" onPress={() => setOwnerPhone('')} />
    );
  }
  return (
    <>
      <FormTextField
        control={form.control}
        name="ownerPhone"
        label={label}
        hint={t(storedPhone ? 'listingEditor.ownerPhone.replaceHint' : 'listingEditor.ownerPhone.hint')}
        keyboardType="phone-pad"
        autoComplete="off"
      />
      {storedPhone && (
        <TextButton
          label={t('listingEditor.ownerPhone.keep', { phone: storedPhone })}
          onPress={() => setOwnerPhone(storedPhone)}
        />
      )}
    </>
  );
}

export function PrivateCard({ form, listingId }: PrivateCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <SectionHeader title={t('listingEditor.sections.private')} />
      <Notice tone="neutral" icon="lock" message={t('listingEditor.privateHint')} />
      <Row gap="sm" align="flex-start">
        <ListingTextField fill form={form} name="building" />
        <ListingTextField fill form={form} name="unitNumber" />
      </Row>
      <SameUnitNotice form={form} listingId={listingId} basis="unitNumber" />
      <ListingTextField form={form} name="propertyOwnerName" />
      <OwnerPhoneField form={form} listingId={listingId} />
      <ListingTextField form={form} name="keyNotes" placeholder={t('listingEditor.placeholders.keyNotes')} />
      <ListingTextField form={form} name="viewingHours" placeholder={t('listingEditor.placeholders.viewingHours')} />
      <ListingTextField
        multiline
        form={form}
        name="privateNotes"
        placeholder={t('listingEditor.placeholders.privateNotes')}
      />
    </Card>
  );
}
