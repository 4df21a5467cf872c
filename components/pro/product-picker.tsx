import { CheckCircleIcon } from '@solar-icons/react-native/bold/check-circle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PRODUCT_TEXT } from '@/components/pro/product-text';
import { AppText } from '@/components/ui/app-text';
import { OptionCard } from '@/components/ui/option-card';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { BillingProduct, ProductId } from '@/services/billing';

interface ProductPickerProps {
  products: BillingProduct[];
  selectedId: ProductId;
  onSelect: (productId: ProductId) => void;
}

export function ProductPicker({ products, selectedId, onSelect }: ProductPickerProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View accessibilityRole="radiogroup" accessibilityLabel="Plan" style={styles.options}>
      {products.map(({ id, displayPrice }) => {
        const { name, period } = PRODUCT_TEXT[id];
        return (
          <OptionCard
            key={id}
            accessibilityLabel={`${name}, ${displayPrice} ${period}`}
            isSelected={id === selectedId}
            onPress={() => onSelect(id)}
            style={styles.option}
          >
            <View style={styles.nameRow}>
              <AppText variant="label">{name}</AppText>
              {id === selectedId && <CheckCircleIcon size={20} color={colors.primary} />}
            </View>
            <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit>
              {displayPrice}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {period}
            </AppText>
          </OptionCard>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: SPACING.sm },
  option: { flex: 1, padding: SPACING.gap },
  nameRow: { flexDirection: 'row', justifyContent: 'space-between' },
});
