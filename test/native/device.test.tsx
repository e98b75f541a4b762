import {
  layOut,
  listing,
  open,
  replying,
  server,
  settleAfter,
  signIn,
  tap,
  type,
  wait,
} from './phone';
import { navigationRef } from '@hecang/mobile/src/core/navigation/use-app-navigation';
import { secretStorage } from '@hecang/mobile/src/core/session/secret-storage';
import { afterEach, beforeEach, describe, expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { shareAsync } from 'expo-sharing';
import { AppState, DeviceEventEmitter, Modal, Platform, TextInput } from 'react-native';
import { user } from '../stand-in-server/canned-investor';

const onAndroid = Platform.OS === 'android';

async function startTopUp() {
  await open('/cash/top-up?amount=500');
  await tap('确认充值 ¥500.00');
}

beforeEach(() => signIn());

it('opens the keyboard for the trade password', async () => {
  TextInput.prototype.focus.mockClear();
  await startTopUp();
  await wait(500);

  expect(screen.getByLabelText('交易密码')).toHaveProp('autoFocus', !onAndroid);
  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(onAndroid ? 1 : 0);
});

it('drops the event stream in the background, and catches up on return', async () => {
  const become = (state) =>
    settleAfter(() => {
      for (const [, listener] of AppState.addEventListener.mock.calls) listener(state);
    });
  await open('/cash');
  await become('background');
  server.reset();
  await wait(120_000);
  expect(server.callsTo('GET /events')).toEqual([]);

  await become('active');
  expect(server.callsTo('GET /events')).toHaveLength(1);
  expect(server.callsTo('GET /cash')).toHaveLength(1);
});

it('ignores a sign-in that the keychain kept from before the app was deleted', async () => {
  expect(await secretStorage.getItem('hecang.session')).toContain(user.id);
  await AsyncStorage.clear();
  expect(await secretStorage.getItem('hecang.session')).toBeNull();
});

it('uploads a HEIC photo as the JPEG that the picker has made of it', async () => {
  const append = jest.spyOn(FormData.prototype, 'append');
  const mimeType = onAndroid ? 'image/heic' : 'image/jpeg';
  const photo = { uri: 'file:///cache/1.jpeg', fileName: 'IMG_1.heic', mimeType };
  launchImageLibraryAsync.mockResolvedValue({ assets: [photo] });
  server.next('GET /hnw/applications', listing([]));
  await open('/private');
  await tap('从相册选');
  await tap('提交认证');

  expect(append).toHaveBeenCalledWith('file', {
    uri: photo.uri,
    name: 'proof',
    type: 'image/jpeg',
  });
  expect(server.callsTo('POST /hnw/applications')).toHaveLength(1);
});

it('shares a statement that ends on the day chosen in the calendar', async () => {
  server.next('GET /statements/file', replying(new TextEncoder().encode('rows').buffer));
  await open('/statement');
  await tap(/结束日期/);
  await layOut(screen.root.findByType(Modal));
  await settleAfter(() =>
    fireEvent.press(screen.getByTestId('react-native-paper-dates-day-2026-2-1')),
  );
  await tap('导出对账单');

  const [[uri, { dialogTitle }]] = shareAsync.mock.calls;
  expect(dialogTitle).toContain('2026-03-01');
  expect(await new File(uri).text()).toBe('rows');
});

it("draws a chat's messages", async () => {
  const message = { id: '1', sender: 'agent', text: '已为您查询', orderId: null };
  server.next('GET /support/messages', listing([{ ...message, createdAt: user.createdAt }]));
  await open('/help/chat');
  expect(screen.getByText(message.text)).toBeOnTheScreen();
});

describe('biometrics', () => {
  const enrolled = replying({ hasDeviceSecret: true });

  beforeEach(async () => {
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.BIOMETRIC_STRONG);
    authenticateAsync.mockResolvedValue({ success: true });
    server.next('GET /security', replying({ hasDeviceSecret: false }), enrolled);
    server.next('POST /security/device-secret', replying({ deviceSecret: 'secret' }));
    await open('/profile/security');
    await settleAfter(() => fireEvent.press(screen.getByRole('switch')));
    await type('交易密码', '135790');
  });

  afterEach(() => void getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE));

  it("confirm a trade with the device's secret", async () => {
    await startTopUp();
    expect(server.callsTo('POST /cash/top-up')).toMatchObject([
      { body: { deviceSecret: 'secret' } },
    ]);
  });

  it('give way to the trade password when they fail', async () => {
    authenticateAsync.mockResolvedValue({ success: false });
    await startTopUp();
    expect(server.callsTo('POST /cash/top-up')).toEqual([]);
    expect(screen.getByLabelText('交易密码')).toBeOnTheScreen();
  });
});

if (onAndroid) {
  describe('the back button', () => {
    it('closes a sheet', async () => {
      await startTopUp();
      await settleAfter(() => fireEvent(screen.root.findByType(Modal), 'requestClose'));
      expect(screen.queryByLabelText('交易密码')).not.toBeOnTheScreen();
      expect(navigationRef.getCurrentRoute().name).toBe('TopUp');
    });

    it('asks before it loses typed text', async () => {
      await open('/help/chat');
      await type('消息', '赎回何时到账');
      await settleAfter(() => DeviceEventEmitter.emit('hardwareBackPress'));
      expect(navigationRef.getCurrentRoute().name).toBe('Chat');

      await tap('放弃');
      expect(navigationRef.getCurrentRoute().name).not.toBe('Chat');
    });
  });
}
