import { createUserCamera } from "./camera";

const USER = { lat: 12.37, lon: -1.52 };

test.each([
  { situation: "no ATM", offsets: [], expectedZoom: 14.7 },
  { situation: "three ATMs within 400 m", offsets: [0.1, 0.001, 0.002, 0.003], expectedZoom: 14.7 },
  { situation: "a third ATM 2 km away", offsets: [0.001, 0.002, 0.019], expectedZoom: 13 },
  { situation: "one ATM 20 km away", offsets: [0.18], expectedZoom: 12 },
])("zooms to level $expectedZoom with $situation", ({ offsets, expectedZoom }) => {
  const atms = offsets.map((offset) => ({ ...USER, lat: USER.lat + offset }));

  expect(createUserCamera(USER, atms).zoom).toBeCloseTo(expectedZoom, 1);
});
