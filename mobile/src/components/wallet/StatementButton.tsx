/** Offers each year's statement, and hands the chosen one to the share sheet. */
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../api/hooks';
import { useServices } from '../../contexts/RuntimeContext';
import { waitForDismissal } from '../../utils/dismissal';
import { Button, ErrorNotice, Sheet, Text } from '../ui';

/** Excel needs the byte order mark to read accents, and decoding an answer may have dropped it. */
function withByteOrderMark(text: string): string {
  return text.replace(/^\uFEFF?/, '\uFEFF');
}

export function StatementButton({ years }: { years: number[] }): ReactNode {
  const { t } = useTranslation('wallet');
  const { shareFile } = useServices();
  const [open, setOpen] = useState(false);
  const statement = useApiMutation('GET /wallet/statements/:year', {
    async onSuccess(csv, { params }) {
      // On iOS, a Modal that closes under the share sheet is never dismissed, so it closes first.
      setOpen(false);
      await waitForDismissal();
      await shareFile({
        name: `tamis-${params.year}.csv`,
        mediaType: 'text/csv',
        content: withByteOrderMark(csv),
      });
    },
    onError: () => setOpen(true),
  });
  if (years.length === 0) return null;

  return (
    <>
      <Button
        small
        variant="link"
        icon="download-outline"
        label={t('statement.open')}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={t('statement.title')} onClose={() => setOpen(false)}>
        <Text color="second">{t('statement.help')}</Text>
        <ErrorNotice error={statement.error} />
        {years.map((year) => (
          <Button
            key={year}
            variant="soft"
            icon="document-text-outline"
            label={t('statement.year', { year })}
            busy={statement.isPending && statement.variables.params.year === year}
            onPress={() => statement.mutate({ params: { year } })}
          />
        ))}
      </Sheet>
    </>
  );
}
