import { useParams } from "@/features/atms/lib/use-atm-data";
import { useServerNow } from "@/shared/lib/server-clock";
import { HOUR_MS } from "@/shared/lib/time";

/** Reports made before this time have expired. A cached detail can still contain them. */
export function useExpiryCutoff(): number {
  const expiryHours = useParams().data?.expiry_hours ?? Infinity;
  return useServerNow() - expiryHours * HOUR_MS;
}
