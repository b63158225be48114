/** Logins that the development seed creates. They exist in no other database. */
export const DEV_PASSWORD = "machan-dev-2027";

export const DEV_DIVISION_NAME = "Sambalpur";

export const DEV_ACCOUNTS = {
  field: { name: "Bikash Naik", email: "b.naik@forest.example", role: "field" },
  supervisor: { name: "Sunita Pradhan", email: "s.pradhan@forest.example", role: "supervisor" },
  admin: { name: "Anil Mohanty", email: "a.mohanty@forest.example", role: "admin" },
  deactivated: { name: "Ramesh Sethi", email: "r.sethi@forest.example", role: "field" },
} as const;
