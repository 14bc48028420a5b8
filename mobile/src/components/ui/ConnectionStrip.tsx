/** Under the header: red when the device is offline, amber when the server does not answer. */
import { formatDayAndTime } from '@tamis/shared/utils/time';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { space, themedStyles } from '../../constants/theme';
import { MeContext } from '../../contexts/MeContext';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useLocale } from '../../hooks/useLocale';
import { useStore } from '../../hooks/useStore';
import { Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function ConnectionStrip(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const locale = useLocale();
  const { connection, cache, client } = useRuntime();
  const status = useStore(connection.status);
  if (status === 'online') return null;

  if (status === 'server_trouble') {
    return (
      <Touchable onPress={connection.probe} style={[styles.strip, styles.trouble]}>
        <Row justify="center" aria-live="polite">
          <Icon name="warning" size={16} color="warning" />
          <Text variant="tag" color="warning" style={styles.words}>
            {t('connection.trouble')}
          </Text>
        </Row>
      </Touchable>
    );
  }

  const timeZone = use(MeContext)?.timeZone;
  const updates = cache
    .getQueryCache()
    .getAll()
    .map(({ state }) => state.dataUpdatedAt);
  const savedAt = Math.max(0, ...updates) + client.clockLead.get();
  return (
    <Row
      role="status"
      aria-live="polite"
      justify="center"
      wrap
      style={[styles.strip, styles.offline]}
    >
      <Icon name="cloud-offline" size={16} color="danger" />
      <Text variant="tag" color="danger">
        {t('connection.offline')}
      </Text>
      {timeZone !== undefined && (
        <Text variant="caption" color="danger">
          {t('connection.savedAt', { time: formatDayAndTime(savedAt, { locale, timeZone }) })}
        </Text>
      )}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { paddingHorizontal: space.md, paddingVertical: 6 },
  offline: { rowGap: 0, backgroundColor: colors.dangerFill },
  trouble: { backgroundColor: colors.warningFill },
  words: { flexShrink: 1 },
}));
