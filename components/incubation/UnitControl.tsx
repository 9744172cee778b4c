import type { ReactNode } from "react";
import { SegmentedControl, type Segment } from "@/components/ui/SegmentedControl";
import type { TemperatureUnit } from "@/lib/incubation/temperature";

const SEGMENTS: Segment<TemperatureUnit>[] = [
  { value: "F", label: "°F" },
  { value: "C", label: "°C" },
];

type UnitControlProps = { value: TemperatureUnit; onChange: (unit: TemperatureUnit) => void };

export function UnitControl(props: UnitControlProps): ReactNode {
  return <SegmentedControl label="Temperature unit" segments={SEGMENTS} {...props} />;
}
