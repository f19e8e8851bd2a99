import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../config/theme';
import type { SelectOption } from '../types/display';
import AppText from './AppText';
import Touchable from './Touchable';

interface TabsProps<Value> {
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export default function Tabs<Value extends string>({
  options,
  value,
  onChange,
}: TabsProps<Value>): ReactElement {
  return (
    <View role="tablist" style={styles.tabs}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <AppText
              variant="label"
              color={isSelected ? colors.brand : colors.muted}
              isCentered
              maxFontSizeMultiplier={1.3}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    borderRadius: radii.field,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  tab: {
    // Sized by its label, so that large text does not break inside a word.
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderBottomWidth: 3,
    borderBottomColor: colors.card,
  },
  selectedTab: { borderBottomColor: colors.brand },
});
