import { randomUUID } from "expo-crypto";
import { useState } from "react";

/**
 * Returns a function that gives equal bodies the same key. An edited body needs its own: the server
 * would answer a reused key with the earlier success, and drop the edit.
 */
export function useIdempotencyKey(): (body: object) => string {
  const [keysByBody] = useState(() => new Map<string, string>());
  return (body) => {
    const serializedBody = JSON.stringify(body);
    const key = keysByBody.get(serializedBody) ?? randomUUID();
    keysByBody.set(serializedBody, key);
    return key;
  };
}
