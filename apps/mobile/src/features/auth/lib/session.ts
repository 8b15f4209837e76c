import { create } from "zustand";

export type Session = {
  token: string;
  email: string;
  role: "operator" | "admin";
  bank_id: string | null;
};

export const useSession = create<{ session: Session | null }>(() => ({ session: null }));
