/** What a report asks: a reason, a note, and whether to block as well. */
import { REPORT_REASONS } from '@tamis/shared/constants/reports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import type { ReportDraft } from '../../hooks/useReportDraft';
import { Chip, ChipWrap, Column, Field, LinkRow, RowGroup, SwitchRow, Text } from '../ui';

interface Props {
  draft: ReportDraft;
  offerBlock: boolean;
}

export function ReportFields({ draft, offerBlock }: Props): ReactNode {
  const { t } = useTranslation('safety');
  const feelsUnsafe = draft.reason === 'unsafe';
  return (
    <>
      <Column gap="xs" role="radiogroup" aria-label={t('reasonLabel')}>
        <Text variant="label">{t('reasonLabel')}</Text>
        <ChipWrap>
          {REPORT_REASONS.map((reason) => (
            <Chip
              key={reason}
              label={t(`reasons.${reason}`)}
              selected={draft.reason === reason}
              onPress={() => draft.change({ reason })}
            />
          ))}
        </ChipWrap>
      </Column>
      {(feelsUnsafe || offerBlock) && (
        <RowGroup>
          {feelsUnsafe && (
            <LinkRow
              icon="call"
              tone="danger"
              title={t('call')}
              help={t('callHelp')}
              onPress={() => void Linking.openURL('tel:112')}
            />
          )}
          {offerBlock && (
            <SwitchRow
              title={t('alsoBlock')}
              value={draft.block}
              onChange={(block) => draft.change({ block })}
            />
          )}
        </RowGroup>
      )}
      <Field
        multiline
        label={t('note')}
        help={t('discreet')}
        error={draft.noteError}
        value={draft.note}
        onChangeText={(note) => draft.change({ note })}
      />
    </>
  );
}
