// One slice for each stored key. An action may be applied twice, or to rows that were not yet read
// when it was made (see persistence.js), so each names its rows by id. Long lists are read
// through `original`, since a draft would wrap every row.
import { createSlice, original } from '@reduxjs/toolkit';
import { MAX_HISTORY } from '../../constants/limits';
import { DEFAULT_SETTINGS } from '../../constants/settings';

const without = (rows, unwanted) => rows.filter(({ id }) => id !== unwanted);
const changed = (rows, { payload }) =>
  original(rows).map(row => (row.id === payload.id ? { ...row, ...payload } : row));

const valuesOnly = (_, part) => (part?.value === undefined ? part : part.value);

/** Equal for "200" and "200.0", and across a unit switch. */
const signature = ({ calcType, inputs: { choices, fields, lists } }) =>
  JSON.stringify([calcType, choices, fields, lists], valuesOnly);

export const settings = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: { changed: (state, { payload }) => ({ ...state, ...payload }) },
});

export const lastInputs = createSlice({
  name: 'lastInputs',
  initialState: {},
  reducers: {
    kept: (forms, { payload: { id, form } }) => ({ ...forms, [id]: form }),
    converted: (forms, { payload: unit }) =>
      Object.fromEntries(Object.entries(forms).map(([id, form]) => [id, { ...form, unit }])),
  },
});

export const saved = createSlice({
  name: 'saved',
  initialState: [],
  reducers: {
    added: (rows, { payload: row }) => [row, ...without(original(rows), row.id)],
    changed,
    removed: (rows, { payload: id }) => without(original(rows), id),
  },
});

export const history = createSlice({
  name: 'history',
  initialState: [],
  reducers: {
    recorded(draft, { payload: row }) {
      const rows = original(draft);
      const repeat = rows.length > 0 && signature(rows[0]) === signature(row);
      return [row, ...without(repeat ? rows.slice(1) : rows, row.id)].slice(0, MAX_HISTORY);
    },
    cleared: (rows, { payload: ids }) => rows.filter(({ id }) => !ids.includes(id)),
  },
});

export const materials = createSlice({
  name: 'materials',
  initialState: [],
  reducers: {
    put: (rows, { payload: material }) =>
      rows.some(({ id }) => id === material.id)
        ? rows.map(row => (row.id === material.id ? material : row))
        : [...rows, material],
    changed,
  },
});

const unpinned = (rows, { payload }) => rows.filter(({ calcType }) => calcType !== payload);

export const favorites = createSlice({
  name: 'favorites',
  initialState: [],
  reducers: {
    pinned: (rows, action) => [
      ...unpinned(rows, action),
      { calcType: action.payload, position: Math.max(-1, ...rows.map(row => row.position)) + 1 },
    ],
    unpinned,
  },
});

export const USER_DATA = { settings, lastInputs, materials, favorites, history, saved };
