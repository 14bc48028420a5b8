/** The row that hands all of one's data to the share sheet, as a JSON file. */
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useOffline } from '../../hooks/useOffline';
import { ErrorNotice, LinkRow } from '../ui';

export function ExportRow(): ReactNode {
  const { t } = useTranslation('account');
  const { client, services } = useRuntime();
  const offline = useOffline();
  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      const data = await client.call('GET /me/export', {});
      await services.shareFile({
        name: 'tamis-data.json',
        mediaType: 'application/json',
        content: JSON.stringify(data, null, 2),
      });
    },
  });

  return (
    <>
      <LinkRow
        icon="download"
        title={t('export.title')}
        help={t(isPending ? 'export.busy' : 'export.help')}
        disabled={isPending || offline}
        onPress={mutate}
      />
      {error && (
        <View style={styles.error}>
          <ErrorNotice error={error} onRetry={mutate} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ error: { margin: space.md, marginTop: 0 } });
