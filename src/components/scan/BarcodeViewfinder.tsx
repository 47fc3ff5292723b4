import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { useServices } from '@/hooks/useRuntime';
import type { BarcodeViewProps } from '@/services/camera';
import { createStylesHook } from '@/theme/ThemeProvider';
import { RADIUS, SPACING } from '@/theme/tokens';

export function BarcodeViewfinder(props: Omit<BarcodeViewProps, 'isTorchOn'>): ReactNode {
  const styles = useStyles();
  const { camera } = useServices();
  const [isTorchOn, setIsTorchOn] = useState(false);
  return (
    <>
      <View style={styles.viewfinder}>
        <camera.View {...props} isTorchOn={isTorchOn} />
        <View style={styles.frame} />
        <View style={styles.torch}>
          <IconButton
            icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
            accessibilityLabel={isTorchOn ? 'Turn the light off' : 'Turn the light on'}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      </View>
      <AppText variant="caption" color="textSecondary" align="center">
        Hold the barcode inside the frame. It works offline.
      </AppText>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  viewfinder: {
    height: 300,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.heroEnd,
  },
  frame: {
    width: '76%',
    height: 140,
    borderWidth: 2,
    borderColor: colors.heroText,
    borderRadius: RADIUS.control,
  },
  torch: { position: 'absolute', right: SPACING.md, bottom: SPACING.md },
}));
