import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { useUpgrade } from "@/hooks/useUpgrade";
import { useTheme } from "@/theme/ThemeProvider";

export function PurchaseControls(): ReactNode {
  const { tw } = useTheme();
  const { productQuery, message, isBuying, isRestoring, buyProduct, restorePurchase } = useUpgrade();
  const messageText = message?.text;

  useEffect(() => {
    if (messageText) AccessibilityInfo.announceForAccessibility(messageText);
  }, [messageText]);

  function renderBuyButton(): ReactNode {
    if (productQuery.isError) return <Button label="Try again" onPress={productQuery.refetch} />;
    if (productQuery.isPending) return <Button label="Getting the price…" isBusy onPress={buyProduct} />;
    if (isBuying) return <Button label="Waiting for the store…" isBusy onPress={buyProduct} />;
    return (
      <Button label={`Buy for ${productQuery.data.localizedPrice}`} isDisabled={isRestoring} onPress={buyProduct} />
    );
  }

  return (
    <View style={tw`gap-3`}>
      {message?.type === "error" && <Notice icon="alert" tone="error" message={message.text} />}
      {message?.type === "info" && <Notice icon="information" tone="warning" message={message.text} />}
      <View style={tw`gap-1.5 pt-2`}>
        {renderBuyButton()}
        <Button
          variant="plain"
          label="Restore purchases"
          isBusy={isRestoring}
          isDisabled={isBuying}
          onPress={restorePurchase}
        />
      </View>
    </View>
  );
}
