import { Button } from "@mantine/core";
import { useQuery } from "@tanstack/react-query";
import { Link } from "react-router";

import type { Boundaries, Division } from "@/api/types";

import { boundariesQuery, divisionsQuery } from "../api/queries";
import { Notice } from "../common/Notice";

const DIVISIONS_LINK = { to: "/divisions", label: "Go to Divisions" };

function getNextStep(divisions: Division[], boundaries: Boundaries) {
  if (divisions.length === 0) {
    return {
      ...DIVISIONS_LINK,
      text: "Set-up, step 1 of 3: import your divisions. Accounts and reports belong to them.",
    };
  }
  if (!boundaries.state) {
    return {
      ...DIVISIONS_LINK,
      text: "Set-up, step 2 of 3: import the state boundary. Satellite hotspots need it.",
    };
  }
  if (divisions.every((division) => division.userCount === 0)) {
    return {
      to: "/users",
      label: "Go to Users",
      text: "Set-up, step 3 of 3: import your staff list.",
    };
  }
}

/** Leads the administrator of a new installation through the three imports. */
export function SetupNotice() {
  const { data: divisions } = useQuery(divisionsQuery);
  const { data: boundaries } = useQuery(boundariesQuery);
  const step = divisions && boundaries && getNextStep(divisions, boundaries);
  return (
    step && (
      <Notice
        tone="info"
        action={
          <Button component={Link} to={step.to} color="info" size="sm">
            {step.label}
          </Button>
        }
      >
        {step.text}
      </Notice>
    )
  );
}
