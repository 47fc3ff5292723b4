import { router, useNavigation } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { Linking } from 'react-native';

import type { FoodTarget } from '@/components/food/navigation';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { TextField } from '@/components/ui/TextField';
import { parseBarcode, type BarcodeSymbology } from '@/domain/barcode';
import { useCameraAccess } from '@/hooks/useCameraAccess';
import { useBarcodeLookup } from '@/hooks/useFood';
import { playConfirmationHaptic } from '@/services/haptics';

import { BarcodeViewfinder } from './BarcodeViewfinder';

export function BarcodeScanner({ target }: { target: FoodTarget }): ReactNode {
  const navigation = useNavigation();
  const { access, reportUnavailable } = useCameraAccess();
  const findFood = useBarcodeLookup();
  const [digits, setDigits] = useState('');
  const [error, setError] = useState<string>();
  const isLookingUp = useRef(false);

  async function openFood(gtins: string[]): Promise<void> {
    if (isLookingUp.current) return;
    isLookingUp.current = true;
    try {
      const food = await findFood(gtins);
      if (!navigation.isFocused()) return;
      playConfirmationHaptic();
      const params = { barcode: gtins[0], target };
      if (food) router.replace({ pathname: '/food/[id]', params: { ...params, id: food.id } });
      else router.replace({ pathname: '/custom-food', params });
    } catch {
      isLookingUp.current = false;
      setError('The food database didn’t open. Check that your phone has free space.');
    }
  }

  // A frame that fails the check digit is a misread; the next frame corrects it.
  function handleScan(scannedDigits: string, symbology: BarcodeSymbology | undefined): void {
    const barcode = parseBarcode(scannedDigits, symbology);
    if (barcode.ok) void openFood(barcode.gtins);
  }

  function submitDigits(): void {
    const barcode = parseBarcode(digits);
    if (barcode.ok) void openFood(barcode.gtins);
    else setError(barcode.message);
  }

  return (
    <Screen
      header={<ScreenHeader title="Scan a barcode" navigation="close" />}
      footer={
        <Button
          label="Look up"
          variant={digits === '' ? 'secondary' : 'primary'}
          onPress={submitDigits}
        />
      }
    >
      {access === undefined && (
        <EmptyState
          icon="camera-outline"
          title="Starting the camera"
          message="It’s used only to read barcodes."
          isLoading
        />
      )}
      {access === 'granted' && (
        <BarcodeViewfinder onScan={handleScan} onError={reportUnavailable} />
      )}
      {access === 'denied' && (
        <EmptyState
          icon="lock-closed-outline"
          title="Camera access is off"
          message="Allow the camera in your phone’s settings to scan, or type the digits below."
        >
          <Button
            variant="secondary"
            label="Open settings"
            onPress={() => void Linking.openSettings()}
          />
        </EmptyState>
      )}
      {access === 'unavailable' && (
        <EmptyState
          icon="videocam-off-outline"
          title="No camera available"
          message="Type the digits under the barcode instead."
        />
      )}
      <TextField
        label="Barcode digits"
        placeholder="8, 12 or 13 digits"
        inputMode="numeric"
        value={digits}
        onChangeText={(text) => {
          setDigits(text);
          setError(undefined);
        }}
        onSubmitEditing={submitDigits}
        error={error}
      />
    </Screen>
  );
}
