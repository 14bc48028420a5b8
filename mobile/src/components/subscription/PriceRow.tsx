/** One sport's price, and the sheet that edits it. */
import { formatPrice } from '@tamis/shared/utils/money';
import { levelName, sportName, type Level } from '@tamis/shared/utils/sports';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../hooks/useLocale';
import { usePriceForm } from '../../hooks/usePriceForm';
import {
  Button,
  Chip,
  ChipWrap,
  ErrorNotice,
  Field,
  Icon,
  InfoRow,
  Pill,
  Sheet,
  Text,
  Touchable,
} from '../ui';

const SUGGESTED_EUROS = [10, 15, 20, 25];

interface Props {
  level: Level;
  savedCents: number | undefined;
}

export function PriceRow({ level, savedCents }: Props): ReactNode {
  const { t } = useTranslation('subscription');
  const locale = useLocale();
  const [editing, setEditing] = useState(false);
  const close = (): void => setEditing(false);
  const form = usePriceForm(level.sport, savedCents, close);
  const sport = sportName(level.sport, locale);
  const isOwn = savedCents !== undefined;
  const price = isOwn ? formatPrice(savedCents, locale) : t('prices.standard');

  const footer = (
    <>
      <ErrorNotice error={form.error} />
      <Button writes label={t('save', { ns: 'common' })} busy={form.saving} onPress={form.save} />
      {isOwn && (
        <Button
          writes
          variant="link"
          label={t('prices.reset')}
          busy={form.resetting}
          onPress={form.reset}
        />
      )}
    </>
  );

  return (
    <>
      <Touchable aria-label={t('prices.edit', { sport, price })} onPress={() => setEditing(true)}>
        <InfoRow title={sport} help={t(isOwn ? 'prices.ownHelp' : 'prices.standardHelp')}>
          <Pill tone={isOwn ? 'ball' : 'neutral'} label={price} />
          <Icon name="chevron-forward" size={18} color="muted" />
        </InfoRow>
      </Touchable>
      <Sheet
        visible={editing}
        title={t('prices.sheetTitle', { sport })}
        onClose={close}
        footer={footer}
      >
        <Text color="second">{t('prices.applies', { level: levelName(level.label, locale) })}</Text>
        <Field
          label={t('prices.label')}
          help={t('prices.help')}
          error={form.problem}
          inputMode="numeric"
          enterKeyHint="done"
          selectTextOnFocus
          value={form.typed}
          onChangeText={form.type}
          onSubmitEditing={form.save}
        />
        <ChipWrap>
          {SUGGESTED_EUROS.map((euros) => (
            <Chip
              key={euros}
              role="button"
              label={formatPrice(euros * 100, locale)}
              selected={form.cents === euros * 100}
              onPress={() => form.type(String(euros))}
            />
          ))}
        </ChipWrap>
      </Sheet>
    </>
  );
}
