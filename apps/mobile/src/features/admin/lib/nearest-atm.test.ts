import { findProbableDuplicate } from "./nearest-atm";

const DEGREES_PER_METER = 1 / 111_195;
const DRAFT = { id: "draft", bank_id: "coris", lat: 12.37, lon: -1.52 };
const ATM = { ...DRAFT, id: "stored", name: "Larlé", note: null, active: true, photo_url: null };

test.each([
  ["the same bank at 29 m", { lat: DRAFT.lat + 29 * DEGREES_PER_METER }, true],
  ["the same bank at 31 m", { lat: DRAFT.lat + 31 * DEGREES_PER_METER }, false],
  ["another bank", { bank_id: "ecobank" }, false],
  ["the draft's own id", { id: DRAFT.id }, false],
])("classifies an ATM with %s", (_, fields, isDuplicate) => {
  const duplicate = findProbableDuplicate([{ ...ATM, ...fields }], DRAFT);

  expect(duplicate !== undefined).toBe(isDuplicate);
});
