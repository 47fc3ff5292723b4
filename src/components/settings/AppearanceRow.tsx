import { useState, type ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useDeviceSettings, type Appearance } from '@/stores/deviceSettings';

import { RadioCards, type RadioOption } from '@/components/ui/RadioCards';

const OPTIONS: RadioOption<Appearance>[] = [
  { value: 'system', title: 'Match system', subtitle: 'Follows your phone’s setting' },
  { value: 'light', title: 'Light', subtitle: 'Always light' },
  { value: 'dark', title: 'Dark', subtitle: 'Always dark' },
];

export function AppearanceRow(): ReactNode {
  const appearance = useDeviceSettings((settings) => settings.appearance);
  const [isOpen, setIsOpen] = useState(false);

  function selectAppearance(value: Appearance): void {
    setIsOpen(false);
    useDeviceSettings.setState({ appearance: value });
  }

  return (
    <>
      <ListRow
        icon="contrast-outline"
        title="Appearance"
        subtitle={OPTIONS.find((option) => option.value === appearance)?.title}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Appearance" onClose={() => setIsOpen(false)}>
          <RadioCards
            label="Theme"
            options={OPTIONS}
            value={appearance}
            onChange={selectAppearance}
          />
        </Sheet>
      )}
    </>
  );
}
