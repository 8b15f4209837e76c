import type { Position } from "../geo";

export type MapViewProps = { initialCenter: Position };
