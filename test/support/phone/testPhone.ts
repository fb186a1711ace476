import { DayPicker } from '@/native/phone/DayPicker';
import { dialler } from '@/native/phone/dialler';
import { Canvas } from '@/native/phone/map/Canvas';
import { Bubble, Pin } from '@/native/phone/map/markers';
import axios from 'axios/dist/node/axios.cjs';
import { createFakePosition } from './fakePosition.ts';

function memoryStore() {
  const items = new Map();
  return {
    getItem: (key) => items.get(key) ?? null,
    setItem: (key, value) => items.set(key, value),
    removeItem: (key) => items.delete(key),
    everything: () => [...items.values()].join(),
  };
}

/** The phone's own map, date field and dialler, with stand-ins for its sensors and storage. */
export function createTestPhone(apiUrl) {
  const connection = { isOnline: true, report: () => {} };

  return {
    settings: { apiUrl, storeUrl: 'https://lorg.test/app', appVersion: '1.0.0' },
    http: { request: jest.fn((request) => axios.request({ ...request, proxy: false })) },
    map: { Canvas, Pin: jest.fn(Pin), Bubble },
    position: createFakePosition(),
    preferences: memoryStore(),
    cache: memoryStore(),
    secrets: memoryStore(),
    photos: {
      pick: jest.fn(async () => ({ uri: 'file:///picked.heic' })),
      recoverPick: jest.fn(async () => ({ uri: 'file:///recovered.jpg' })),
      measure: jest.fn(async () => ({ width: 4000, height: 3000 })),
      saveAsJpeg: jest.fn(async (_uri, size) => `file:///${Object.values(size)}.jpg`),
      appendToForm: async (form, name, uri) => form.append(name, uri),
    },
    DayPicker,
    dialler: { ...dialler, hasTelephony: jest.fn(async () => true) },
    share: jest.fn(),
    openSettings: jest.fn(),
    watchConnection(report) {
      connection.report = report;
      report(connection.isOnline);
      return () => {};
    },
    setOnline(isOnline) {
      connection.isOnline = isOnline;
      connection.report(isOnline);
    },
  };
}
