import { useParams } from "@/features/atms/lib/use-atm-data";
import { isInsideBounds, type Position } from "@/shared/lib/geo";
import { useLocation } from "@/shared/lib/location";

/** The user's position once it is known to be inside the city, otherwise null. */
export function useCityPosition(): Position | null {
  const bounds = useParams().data?.city_bounds;
  return useLocation(({ position }) =>
    position && bounds && isInsideBounds(position, bounds) ? position : null,
  );
}
