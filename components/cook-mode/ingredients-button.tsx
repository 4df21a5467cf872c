import { useState, type ReactNode } from 'react';

import { Chip } from '@/components/ui/chip';
import { KindBadge } from '@/components/ui/kind-badge';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { Sheet } from '@/components/ui/sheet';

/** A chip that opens the list of ingredients. */
export function IngredientsButton({ ingredients }: { ingredients: string[] }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  if (ingredients.length === 0) return null;
  return (
    <>
      <Chip
        label="Ingredients"
        count={ingredients.length}
        leading={<KindBadge kind="recipe" size={22} />}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title="Ingredients" onClose={() => setIsOpen(false)}>
        <SettingsGroup>
          {ingredients.map((ingredient, index) => (
            <SettingsRow key={index} label={ingredient} />
          ))}
        </SettingsGroup>
      </Sheet>
    </>
  );
}
