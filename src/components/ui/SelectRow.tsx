import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, View } from 'react-native';

import { createStylesHook } from '@/theme/ThemeProvider';
import { FONTS } from '@/theme/tokens';

import { Button } from './Button';
import type { ChoiceOption, ChoiceProps } from './choice';
import { Sheet } from './Sheet';
import { TouchableRow } from './Touchable';
import { ValueRow } from './ValueRow';

function renderItems(options: readonly ChoiceOption<string>[]): ReactNode {
  return options.map(({ value, label }) => <Picker.Item key={value} value={value} label={label} />);
}

function getSelectedLabel<Value extends string>({ options, value }: ChoiceProps<Value>): string {
  return options.find((option) => option.value === value)?.label ?? value;
}

/** The wheel applies its value on closing, so that the values it passes over change nothing. */
function WheelRow<Value extends string>(props: ChoiceProps<Value>): ReactNode {
  const { label, options, value, onChange } = props;
  const styles = useStyles();
  const [draftValue, setDraftValue] = useState<Value | null>(null);

  function openWheel(): void {
    Keyboard.dismiss();
    setDraftValue(value);
  }

  function closeWheel(): void {
    if (draftValue !== null && draftValue !== value) onChange(draftValue);
    setDraftValue(null);
  }

  return (
    <>
      <TouchableRow accessibilityLabel={`${label}, ${getSelectedLabel(props)}`} onPress={openWheel}>
        <ValueRow label={label} value={getSelectedLabel(props)} isSelector />
      </TouchableRow>
      {draftValue !== null && (
        <Sheet title={label} onClose={closeWheel}>
          <Picker
            testID={`${label} picker`}
            accessibilityLabel={label}
            selectedValue={draftValue}
            onValueChange={setDraftValue}
            itemStyle={styles.wheelItem}
          >
            {renderItems(options)}
          </Picker>
          <Button label="Done" onPress={closeWheel} />
        </Sheet>
      )}
    </>
  );
}

/** The native dropdown covers the row and receives its touches and its accessibility focus. */
function DropdownRow<Value extends string>(props: ChoiceProps<Value>): ReactNode {
  const { label, options, value, onChange } = props;
  const styles = useStyles();
  return (
    <View>
      <View aria-hidden>
        <ValueRow label={label} value={getSelectedLabel(props)} isSelector />
      </View>
      <Picker
        testID={`${label} picker`}
        accessibilityLabel={label}
        mode="dropdown"
        numberOfLines={3}
        selectedValue={value}
        onValueChange={(selectedValue) => selectedValue !== value && onChange(selectedValue)}
        style={styles.dropdown}
      >
        {renderItems(options)}
      </Picker>
    </View>
  );
}

/** A selector in a `RowCard`: a wheel in a sheet on iOS, a dropdown on Android. */
export function SelectRow<Value extends string>(props: ChoiceProps<Value>): ReactNode {
  return Platform.OS === 'ios' ? <WheelRow {...props} /> : <DropdownRow {...props} />;
}

const useStyles = createStylesHook((colors) => ({
  wheelItem: { color: colors.text, fontFamily: FONTS.medium, fontSize: 18 },
  // TalkBack skips a view whose opacity is 0.
  dropdown: { position: 'absolute', width: '100%', height: '100%', opacity: 0.004 },
}));
