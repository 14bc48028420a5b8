/** The avatar, as the button that changes it. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../../constants/theme';
import { usePhotoPicker } from '../../hooks/profile/usePhotoPicker';
import { Avatar, Column, Icon, IconButton, Notice, Text, Touchable } from '../ui';

interface Props {
  name: string;
  photoUrl: string | null;
  onChange: (photoUrl: string | null) => void;
}

export function PhotoField({ name, photoUrl, onChange }: Props): ReactNode {
  const { t } = useTranslation('profile');
  const styles = useStyles();
  const picker = usePhotoPicker(onChange);
  return (
    <Column>
      <Touchable onPress={() => picker.mutate()} style={styles.button}>
        <View>
          <Avatar player={{ displayName: name, photoUrl }} size={96} />
          <View style={styles.badge}>
            <Icon name="camera" size={16} color="onBrand" />
          </View>
        </View>
        <Text variant="label" color="brand" center>
          {t(photoUrl ? 'identity.changePhoto' : 'identity.addPhoto')}
        </Text>
      </Touchable>
      {photoUrl !== null && (
        <View style={styles.remove}>
          <IconButton
            icon="trash-outline"
            color="muted"
            label={t('identity.removePhoto')}
            onPress={() => onChange(null)}
          />
        </View>
      )}
      {picker.isError && <Notice tone="danger" text={t('identity.photoFailed')} />}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  button: { alignSelf: 'center', alignItems: 'center', gap: space.sm },
  badge: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.brand,
  },
  remove: { position: 'absolute', top: 0, right: 0 },
}));
