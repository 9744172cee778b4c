import { Button } from "@/components/ui/Button";
import { ChipList } from "@/components/ui/ChipList";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { Reminder } from "@/lib/reminders/reminders";
import { useTheme } from "@/theme/ThemeProvider";
import { useState, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useStore } from "zustand";
import { OUTCOME_NAMES, OUTCOME_OPTIONS } from "./fakes/outcomes";
import { SCENARIOS } from "./scenarios/scenarios";
import { fakeReminders, outcomeStore } from "./services";

type DevPanelProps = { onRestart: (scenarioName?: string) => void };

export function DevPanel({ onRestart }: DevPanelProps): ReactNode {
  const { tw } = useTheme();
  const outcomes = useStore(outcomeStore);
  const [isOpen, setIsOpen] = useState(false);
  const [triggers, setTriggers] = useState<Reminder[]>([]);

  function openPanel(): void {
    setTriggers(fakeReminders.getTriggers());
    setIsOpen(true);
  }

  function restartApp(scenarioName?: string): void {
    setIsOpen(false);
    onRestart(scenarioName);
  }

  function pressReminder(runId: string | null): void {
    setIsOpen(false);
    fakeReminders.pressReminder(runId);
  }

  if (!isOpen) {
    return (
      <Touchable aria-label="Open dev panel" onPress={openPanel} style={tw`absolute bottom-24 left-0 items-start`}>
        <View style={tw`grow justify-center rounded-r-lg bg-text px-0.5 opacity-60`}>
          <Icon name="construct" size={12} color="background" />
        </View>
      </Touchable>
    );
  }

  return (
    <ScrollView style={tw`absolute inset-0 bg-background`} contentContainerStyle={tw`gap-2 px-4 py-14`}>
      <Button label="Close" onPress={() => setIsOpen(false)} />
      <Button variant="subtle" label="Restart the app" onPress={restartApp} />
      <Section title="Replace all runs with a scenario">
        <View style={tw`flex-row flex-wrap gap-1.5`}>
          {Object.keys(SCENARIOS).map((name) => (
            <Button key={name} variant="subtle" label={name} onPress={() => restartApp(name)} />
          ))}
        </View>
      </Section>
      <Section title="Outcomes">
        {OUTCOME_NAMES.map((name) => (
          <View key={name}>
            <Text color="textSecondary">{name}</Text>
            <ChipList
              labels={[...OUTCOME_OPTIONS[name]]}
              selectedLabel={outcomes[name]}
              onSelect={(option) => outcomeStore.setState({ [name]: option })}
            />
          </View>
        ))}
      </Section>
      <Section title={`Scheduled reminders (${triggers.length})`}>
        {triggers.map(({ id, runId, fireAt, title, text }) => (
          <Row
            key={id}
            title={`${title} · ${fireAt.toLocaleString()}`}
            subtitle={text}
            onPress={() => pressReminder(runId)}
          />
        ))}
      </Section>
    </ScrollView>
  );
}
