import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { EggTile } from "@/components/egg/EggTile";
import { FieldMessage } from "@/components/form/FieldMessage";
import { Card } from "@/components/ui/Card";
import { IconCircle } from "@/components/ui/IconCircle";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { findVariety } from "@/lib/catalog/catalog";
import type { IncubationFormValues } from "@/lib/incubation/formValues";
import { useRootNavigation } from "@/navigation/useRootNavigation";
import { useTheme } from "@/theme/ThemeProvider";

const WILD_NEST_WARNING = "This period was measured at wild nests. Eggs may hatch sooner in an incubator.";

export function VarietyField(): ReactNode {
  const { tw } = useTheme();
  const navigation = useRootNavigation();
  const { field, fieldState } = useController<IncubationFormValues, "prefill">({ name: "prefill" });
  const prefill = field.value;
  const variety = prefill ? findVariety(prefill.varietyId) : undefined;

  function handlePress(): void {
    navigation.navigate("VarietyPicker");
  }

  return (
    <Card style={tw.style("py-1", fieldState.invalid && "border-error")}>
      {prefill ? (
        <Row
          title={prefill.varietyName}
          subtitle={variety && `${variety.group} · ${variety.periodDays} days`}
          emphasis="strong"
          leading={<EggTile varietyId={prefill.varietyId} size={56} />}
          trailing={
            <Text font="semibold" color="primary">
              Change
            </Text>
          }
          indicator={null}
          onPress={handlePress}
        />
      ) : (
        <Row
          title="Choose a bird"
          subtitle="Fills in the targets and dates"
          emphasis="action"
          leading={<IconCircle icon="egg" tone="primary" size={56} />}
          onPress={handlePress}
        />
      )}
      <FieldMessage
        error={fieldState.error?.message}
        warning={variety?.periodBasis === "wildNest" ? WILD_NEST_WARNING : undefined}
      />
    </Card>
  );
}
