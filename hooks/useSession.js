import { createContext, useContext } from "react";
import { useSelector } from "react-redux";

export const SessionManagerContext = createContext(null);

export function useSessionManager() {
  return useContext(SessionManagerContext);
}

export function useSessionState() {
  return useSelector((state) => state.session);
}

export function useProfile() {
  return useSelector((state) => state.session.profile);
}
