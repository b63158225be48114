import dayjs from "dayjs";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { Column, Row } from "@/components/common/Layout";
import { useSession } from "@/context/SignedInContext";
import { getScopeLabel } from "@/domain/session";
import { useNow } from "@/hooks/useNow";

function getDayPeriod(hour: number) {
  if (hour < 12) return "morning";
  return hour < 17 ? "afternoon" : "evening";
}

export function UserGreeting() {
  const { t } = useTranslation();
  const { user } = useSession();
  const dayPeriod = getDayPeriod(dayjs(useNow()).hour());
  // "S. K. Pradhan" is greeted as Pradhan.
  const name = user.name.split(" ").find((word) => !word.endsWith(".")) ?? user.name;

  return (
    <Column>
      <AppText role="heading" variant="subtitle">
        {t(`home.greeting.${dayPeriod}`, { name })}
      </AppText>
      <Row gap="xs">
        <Icon name="location" size={16} color="brand" />
        <AppText color="textSecondary">
          <AppText variant="captionBold" color="textSecondary">
            {getScopeLabel(user, t)}
          </AppText>
          {` · ${t(`role.${user.role}`)}`}
        </AppText>
      </Row>
    </Column>
  );
}
