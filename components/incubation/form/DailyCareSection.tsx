import type { ReactNode } from "react";
import { useController, useFormContext } from "react-hook-form";
import { DateTimeField } from "@/components/form/DateTimeField";
import { SwitchField } from "@/components/form/SwitchField";
import { ActionRow } from "@/components/ui/ActionRow";
import { Footnote } from "@/components/ui/Footnote";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { isWaterfowl } from "@/lib/catalog/catalog";
import type { IncubationFormValues } from "@/lib/incubation/formValues";
import { MAX_TURNING_TIME_COUNT } from "@/lib/incubation/limits";
import { FIRST_COOLING_DAY } from "@/lib/reminders/careReminders";
import { MAX_PENDING_COUNT } from "@/lib/reminders/plan";

const DEFAULT_TURNING_TIMES = ["07:00", "14:00", "21:00"];
const ADDITIONAL_TURNING_TIMES = ["10:30", "17:30", "12:00", "19:00", ...DEFAULT_TURNING_TIMES];
const DEFAULT_COOLING_TIME = "18:00";

type DailyCareSectionProps = { varietyId: string };

export function DailyCareSection({ varietyId }: DailyCareSectionProps): ReactNode {
  const { control } = useFormContext<IncubationFormValues>();
  const { value: turningTimes, onChange: setTurningTimes } = useController({ control, name: "turningTimes" }).field;
  const { value: coolingTime, onChange: setCoolingTime } = useController({ control, name: "coolingTime" }).field;

  function addTurningTime(): void {
    setTurningTimes([...turningTimes, ADDITIONAL_TURNING_TIMES.find((time) => !turningTimes.includes(time))].sort());
  }

  return (
    <Section title="Daily care">
      <RowGroup>
        <SwitchField
          label="Turning reminders"
          description="For turning by hand, until lockdown"
          value={turningTimes.length > 0}
          onChange={(isOn) => setTurningTimes(isOn ? DEFAULT_TURNING_TIMES : [])}
        />
        {turningTimes.map((time, index) => (
          <DateTimeField
            key={index}
            mode="time"
            label={`Turn ${index + 1}`}
            onRemove={() => setTurningTimes(turningTimes.filter((_, otherIndex) => otherIndex !== index))}
            value={time}
            onChange={(pickedTime) => setTurningTimes(turningTimes.with(index, pickedTime))}
          />
        ))}
        {turningTimes.length > 0 && turningTimes.length < MAX_TURNING_TIME_COUNT && (
          <ActionRow icon="add-circle-outline" title="Add a turn" onPress={addTurningTime} />
        )}
      </RowGroup>
      {isWaterfowl(varietyId) && (
        <RowGroup>
          <SwitchField
            label="Cool and mist reminder"
            description={`Once a day, from day ${FIRST_COOLING_DAY} until lockdown`}
            value={coolingTime !== null}
            onChange={(isOn) => setCoolingTime(isOn ? DEFAULT_COOLING_TIME : null)}
          />
          {coolingTime !== null && (
            <DateTimeField mode="time" label="Cooling time" value={coolingTime} onChange={setCoolingTime} />
          )}
        </RowGroup>
      )}
      {(turningTimes.length > 0 || coolingTime !== null) && (
        <Footnote>
          A phone holds only {MAX_PENDING_COUNT} reminders, and milestones come first. When a reminder asks you to open
          Pipwell, tap it so that the next ones arrive.
        </Footnote>
      )}
    </Section>
  );
}
