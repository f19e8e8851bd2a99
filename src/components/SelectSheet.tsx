import { matchesSearch } from '@wardtally/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../config/theme';
import type { SelectOption } from '../types/display';
import AppText from './AppText';
import BottomSheet, { type BottomSheetProps } from './BottomSheet';
import Column from './Column';
import Icon from './Icon';
import ListRow from './ListRow';
import SearchField from './SearchField';
import Touchable from './Touchable';

const MIN_OPTIONS_FOR_SEARCH = 6;

interface SelectSheetProps<Value> extends Omit<
  BottomSheetProps,
  'header' | 'children'
> {
  options: readonly SelectOption<Value>[];
  selectedValues: readonly Value[];
  optionRole?: 'radio' | 'checkbox';
  onSelect(value: Value): void;
}

export default function SelectSheet<Value extends string>({
  options,
  selectedValues,
  optionRole = 'radio',
  onSelect,
  ...sheetProps
}: SelectSheetProps<Value>): ReactElement {
  const [query, setQuery] = useState('');
  const matches = query
    ? options.filter(({ label, description = '' }) =>
        matchesSearch(`${label} ${description}`, query),
      )
    : options;

  return (
    <BottomSheet
      {...sheetProps}
      isHeightLocked={query !== ''}
      onHidden={() => setQuery('')}
      header={
        options.length >= MIN_OPTIONS_FOR_SEARCH && (
          <SearchField label="Search" value={query} onChange={setQuery} />
        )
      }
    >
      <Column>
        {matches.map(({ value, label, description }) => {
          const isSelected = selectedValues.includes(value);
          return (
            <Touchable
              key={value}
              role={optionRole}
              aria-checked={isSelected}
              onPress={() => onSelect(value)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <ListRow title={label} subtitle={description}>
                {optionRole === 'checkbox' ? (
                  <Icon
                    name={
                      isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'
                    }
                  />
                ) : (
                  isSelected && <Icon name="check" size={18} />
                )}
              </ListRow>
            </Touchable>
          );
        })}
      </Column>
      {matches.length === 0 && (
        <AppText isCentered style={styles.option}>
          {query
            ? 'Nothing matches that search.'
            : 'Your program has not set up any yet. A coordinator can add them.'}
        </AppText>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  option: {
    justifyContent: 'center',
    padding: spacing.md,
    borderRadius: radii.field,
  },
  selectedOption: { backgroundColor: colors.brandTint },
});
