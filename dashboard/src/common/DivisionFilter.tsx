import { IoLocationOutline } from "react-icons/io5";

import { useSession } from "../auth/sessionContext";
import { FilterSelect } from "./FilterSelect";
import { useDivisionOptions } from "./useDivisionOptions";

interface DivisionFilterProps {
  value: string | undefined;
  onChange: (divisionId: string | undefined) => void;
}

/** Renders nothing for a supervisor, whose scope is one division already. */
export function DivisionFilter({ value, onChange }: DivisionFilterProps) {
  const options = useDivisionOptions();
  if (!useSession().isAdmin) return null;
  return (
    <FilterSelect
      label="Division"
      anyLabel="All divisions"
      leftSection={<IoLocationOutline size={18} />}
      searchable
      w={185}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
