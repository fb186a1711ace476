import { DeviceContext } from '@/native';
import { hideToast } from '@/ui/toast';
import { focusManager } from '@tanstack/react-query';
import { act, cleanup, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { Dimensions } from 'react-native';
import { startFakeApi } from '../../fake-api/index.ts';
import { takeOverAppState } from './appState.ts';
import { createTestPhone } from './testPhone.ts';

const routes = getMockContext('./app');
// Compiling every screen takes long, and should not count against the first test.
routes.keys().forEach(routes);

Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

/** Gives each test of a file the whole app, on a new phone, with an empty fake API. */
export function setUpApp() {
  let playAppState;

  const app = {
    async launch(path = '/') {
      playAppState = takeOverAppState();
      focusManager.setFocused(true);
      // A copy of the phone has the same storage but none of the app's memory, as after a restart.
      render(
        <DeviceContext value={{ ...app.phone }}>
          <ExpoRoot context={routes} location={path} />
        </DeviceContext>,
      );
      await screen.findAllByRole('button');
    },
    async restart(path?) {
      await app.leave();
      screen.unmount();
      hideToast();
      await app.launch(path);
    },
    signIn(email = 'mary@example.ie') {
      const session = app.api.startSession(email);
      app.phone.preferences.setItem('hasRunBefore', 'yes');
      app.phone.secrets.setItem('session', JSON.stringify({ state: { session }, version: 0 }));
      return session;
    },
    setOnline: (isOnline) => act(async () => app.phone.setOnline(isOnline)),
    leave: () => act(async () => playAppState('background')),
    async leaveAndReturn() {
      await app.leave();
      await act(async () => playAppState('active'));
    },
  };

  beforeEach(async () => {
    // The whole app runs on real timers and real HTTP, so it also updates between a test's steps.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    app.api = await startFakeApi();
    app.phone = createTestPhone(app.api.url);
    hideToast();
  });
  afterEach(async () => {
    await app.leave();
    cleanup();
    jest.useRealTimers();
    await app.api.stop();
  });
  return app;
}
