import '../theme.css';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { EditorHost } from '@/components/editor/EditorHost';
import { HealthSync } from '@/components/profile/HealthSync';
import { ReminderHost } from '@/components/reminders/ReminderHost';
import { RootErrorBoundary } from '@/components/shell/CrashScreen';
import { Routes } from '@/components/shell/Routes';
import { Startup } from '@/components/shell/Startup';
import { NoticeHost } from '@/components/ui/NoticeHost';
import { TapShield } from '@/components/ui/Pressable';
import { QuestionHost } from '@/components/ui/QuestionHost';
import { SheetHost } from '@/components/ui/Sheet';
import { translator } from '@/lib/hooks/core/device';

export const unstable_settings = { anchor: '(tabs)' };

export default function Root(): ReactElement {
  return (
    <GestureHandlerRootView role="main">
      <I18nextProvider i18n={translator}>
        <StatusBar style="auto" />
        <Startup>
          <SheetHost>
            <RootErrorBoundary>
              <ReminderHost>
                <Routes />
              </ReminderHost>
              <EditorHost />
              <HealthSync />
              <NoticeHost />
              <QuestionHost />
            </RootErrorBoundary>
          </SheetHost>
        </Startup>
        <TapShield />
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}
