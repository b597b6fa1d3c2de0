import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, ScrollView, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MessageBar } from '@/components/feedback/MessageBar';
import { StackHeader } from '@/components/layout/ScreenHeader';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { RoundButton } from '@/components/ui/RoundButton';
import type { ScanResult } from '@/domain/itemFormChanges';
import { useServices } from '@/stores/AppProvider';
import { spacing } from '@/theme/metrics';
import { createThemedStyles, DARK_THEME } from '@/theme/theme';

import { CameraStatusMessage } from './CameraStatusMessage';
import { useBarcodeLookup } from './useBarcodeLookup';
import { useCameraAccess } from './useCameraAccess';
import { Viewfinder } from './Viewfinder';

interface ScannerProps {
  /** Confirms the previous item when "Save, add next" returns here. */
  savedMessage: string | undefined;
  /** Leads to the form; null for manual entry without a barcode. */
  onFinish: (result: ScanResult | null) => void;
  onClose: () => void;
}

/** Dark in both themes, because it overlays the camera image. */
export function Scanner(props: ScannerProps): ReactElement {
  const { onClose } = props;
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <ThemeProvider theme={DARK_THEME}>
      <StatusBar style="light" />
      <ScannerContent {...props} />
    </ThemeProvider>
  );
}

function ScannerContent({ savedMessage, onFinish, onClose }: ScannerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { Preview } = useServices().barcodeCamera;
  const { status, requestAccess, markUnavailable } = useCameraAccess();
  const { barcode, isLookingUp, handleBarcode, cancelLookup } = useBarcodeLookup(onFinish);
  const [isTorchOn, setIsTorchOn] = useState(false);

  const torchButton = status === 'granted' && (
    <RoundButton
      icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
      label={isTorchOn ? t('scanner.torchOff') : t('scanner.torchOn')}
      isActive={isTorchOn}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );
  return (
    <View style={styles.screen}>
      {status === 'granted' && isFocused && (
        <Preview isTorchOn={isTorchOn} onBarcode={handleBarcode} onError={markUnavailable} />
      )}
      <View style={[styles.scrim, { paddingTop: insets.top }]}>
        <StackHeader
          title={t('scanner.title')}
          dismissKind="close"
          onDismiss={onClose}
          trailing={torchButton}
        />
      </View>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {status === 'granted' ? (
          <Viewfinder
            savedMessage={savedMessage}
            pendingBarcode={isLookingUp ? barcode : null}
            onCancel={cancelLookup}
          />
        ) : (
          <CameraStatusMessage status={status} onRequestAccess={requestAccess} />
        )}
      </ScrollView>
      <MessageBar />
      <View style={[styles.scrim, styles.footer, { paddingBottom: insets.bottom + spacing.lg }]}>
        {status === 'granted' && (
          <AppText variant="secondary" color="onSurface" isCentered>
            {t('scanner.privacyNote')}
          </AppText>
        )}
        <Button
          variant="secondary"
          icon="create-outline"
          label={t('scanner.enterManually')}
          onPress={() => onFinish(barcode === null ? null : { barcode, product: null })}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrim: { backgroundColor: colors.backdrop },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
  footer: { gap: spacing.md, padding: spacing.lg },
}));
