import { createSlice } from "@reduxjs/toolkit";

import { replaceSessionState } from "./sessionSlice";

// The filters that the user chose, by list name. They last until sign-out.
export const filtersSlice = createSlice({
  name: "filters",
  initialState: {},
  reducers: {
    mergeFilters(state, { payload: { listName, filters } }) {
      state[listName] = { ...state[listName], ...filters };
    },
  },
  extraReducers: (builder) =>
    builder.addCase(replaceSessionState, (state, { payload }) => (payload.status === "signedIn" ? state : {})),
});

export const { mergeFilters } = filtersSlice.actions;
