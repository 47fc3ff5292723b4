import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { DateTimeDialogProps } from '@/services/dialogs';
import { useTheme } from '@/theme/ThemeProvider';
import { FONTS, RADIUS, SPACING } from '@/theme/tokens';

export function BrowserDateTimeDialog(props: DateTimeDialogProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const [value, setValue] = useState(props.value);
  return (
    <Sheet title={props.title} onClose={props.onCancel}>
      <input
        type={props.mode}
        aria-label={`${props.title} value`}
        value={value}
        max={props.mode === 'date' ? '9999-12-31' : undefined}
        onChange={(event) => setValue(event.target.value)}
        style={{
          colorScheme,
          padding: SPACING.md,
          border: `1px solid ${colors.border}`,
          borderRadius: RADIUS.control,
          background: colors.surface,
          color: colors.text,
          font: `16px ${FONTS.regular}`,
        }}
      />
      <Button label="Done" isDisabled={value === ''} onPress={() => props.onSelect(value)} />
    </Sheet>
  );
}
