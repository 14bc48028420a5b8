/** The field in which a message is typed, and its Send button. It works offline too. */
import { MAX_MESSAGE_LENGTH } from '@tamis/shared/constants/limits';
import { characterCount, tidyText } from '@tamis/shared/utils/text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { radius, themedStyles, TOUCH } from '../../constants/theme';
import { useMessageDraft } from '../../hooks/useMessageDraft';
import { Column, Field, Icon, Row, Text, Touchable } from '../ui';

interface Props {
  threadId: string;
  onSend: (body: string) => void;
}

export function MessageBar({ threadId, onSend }: Props): ReactNode {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const [draft, setDraft] = useMessageDraft(threadId);
  const body = tidyText(draft);
  const excess = characterCount(body) - MAX_MESSAGE_LENGTH;

  function send(): void {
    onSend(body);
    setDraft('');
  }

  return (
    <>
      {excess > 0 && (
        <Text variant="caption" color="danger" role="alert">
          {t('tooLong', { excess, max: MAX_MESSAGE_LENGTH })}
        </Text>
      )}
      <Row align="flex-end">
        <Column grow>
          <Field
            hideLabel
            multiline
            label={t('message')}
            placeholder={t('placeholder')}
            value={draft}
            onChangeText={setDraft}
            style={styles.field}
          />
        </Column>
        <Touchable
          aria-label={t('send')}
          disabled={body === '' || excess > 0}
          onPress={send}
          style={styles.send}
        >
          <Icon name="arrow-up" size={22} color="onBrand" />
        </Touchable>
      </Row>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { minHeight: TOUCH, maxHeight: 124, paddingTop: 13, borderRadius: TOUCH / 2 },
  send: { alignItems: 'center', borderRadius: radius.pill, backgroundColor: colors.brand },
}));
