import { buildAtm } from "@test/build-atm";

import { createNearbyRows, searchNearbyRows } from "./nearby-rows";

const BANKS_BY_ID = new Map([
  ["boa", { id: "boa", name: "Bank of Africa", short_name: "BOA" }],
  ["sg", { id: "sg", name: "Société Générale", short_name: "SG" }],
]);

const ATMS = [
  buildAtm({ name: "Patte d’Oie", bank_id: "boa" }),
  buildAtm({ name: "kossodo", bank_id: "boa" }),
  buildAtm({ name: "Échangeur", bank_id: "sg" }),
  buildAtm({ name: "Zone de Kossodo", note: "Face au Sacré-Cœur" }),
];

test("sorts by name, whatever the case and accents, without a position", () => {
  const names = createNearbyRows(ATMS, BANKS_BY_ID, null).map(({ atm }) => atm.name);

  expect(names).toEqual(["Échangeur", "kossodo", "Patte d’Oie", "Zone de Kossodo"]);
});

test.each([
  ["societe", "Échangeur"],
  ["patte d'oie", "Patte d’Oie"],
  ["patte doie", "Patte d’Oie"],
  ["coeur", "Zone de Kossodo"],
  ["boa kossodo", "kossodo"],
  ["  KOSSODO   africa ", "kossodo"],
])("the query %j finds only %s", (query, expectedName) => {
  const rows = searchNearbyRows(createNearbyRows(ATMS, BANKS_BY_ID, null), query);

  expect(rows.map(({ atm }) => atm.name)).toEqual([expectedName]);
});
