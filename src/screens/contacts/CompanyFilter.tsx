import { type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Chip } from '@/components/Chip';
import { useContactCompanies } from '@/hooks/useContacts';
import { SCREEN_MARGIN, spacing } from '@/theme/spacing';

interface CompanyFilterProps {
  value: string | null;
  onChange: (company: string | null) => void;
}

/** A chip per firm, the firm with the most contacts first. There can be hundreds, so it is virtualized. */
export function CompanyFilter({ value, onChange }: CompanyFilterProps): ReactElement {
  const companies = useContactCompanies() ?? [];
  return (
    <FlatList
      horizontal
      data={[null, ...companies]}
      keyExtractor={(company) => company ?? ''}
      renderItem={({ item: company }) => (
        <Chip
          role="radio"
          label={company ?? 'All firms'}
          isSelected={company === value}
          onPress={() => onChange(company)}
        />
      )}
      initialNumToRender={5}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -SCREEN_MARGIN,
    marginVertical: -spacing.xs,
  },
  content: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN },
});
