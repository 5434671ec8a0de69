import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {STATUS_TONES, radius, space, useColors} from '../styles/theme';
import Text from './Text';

export default function Tag({title, tone = 'neutral'}) {
  const colors = useColors();
  return (
    <View style={[styles.tag, {backgroundColor: colors[`${tone}Fill`]}]}>
      <Text variant="tag" color={tone} maxFontSizeMultiplier={1.5}>
        {title}
      </Text>
    </View>
  );
}

export function StatusTag({status}) {
  const {t} = useTranslation();
  return (
    <Tag title={t(`common.status.${status}`)} tone={STATUS_TONES[status]} />
  );
}

const styles = StyleSheet.create({
  tag: {
    paddingHorizontal: space.s,
    paddingVertical: 3,
    borderRadius: radius.round,
  },
});
