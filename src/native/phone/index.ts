import { readSettings } from '@/config/settings';
import axios from 'axios';
import type { Device } from '../device';
import { watchConnection } from './connection';
import { DayPicker } from './DayPicker';
import { dialler } from './dialler';
import { Canvas } from './map/Canvas';
import { Bubble, Pin } from './map/markers';
import { openSettings } from './openSettings';
import { photos } from './photos';
import { position } from './position';
import { share } from './share';
import { openStore, secrets } from './storage';

export function createPhone(): Device {
  return {
    settings: readSettings(),
    http: axios,
    map: { Canvas, Pin, Bubble },
    position,
    watchConnection,
    preferences: openStore('preferences'),
    cache: openStore('cache'),
    secrets,
    photos,
    DayPicker,
    dialler,
    share,
    openSettings,
  };
}
