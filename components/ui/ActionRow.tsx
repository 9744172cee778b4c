import type { ReactNode } from "react";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Row";

type ActionRowProps = { icon: IconName; title: string; onPress: () => void };

export function ActionRow({ icon, title, onPress }: ActionRowProps): ReactNode {
  return (
    <Row
      title={title}
      emphasis="action"
      leading={<Icon name={icon} color="primary" />}
      indicator={null}
      onPress={onPress}
    />
  );
}
