import { useState } from 'react';
import { View } from 'react-native';

import { TabScreen } from '@/components/shell/TabScreen';
import { QueryView } from '@/components/ui/QueryView';
import { pageContent } from '@/constants/layout';
import type { ChatLabel, ChatMessage } from '@/domain/aura/chatMessage';
import { listSuggestedQuestions } from '@/domain/aura/questions';
import { useChat } from '@/hooks/aura/useChat';
import { useLabelContext } from '@/hooks/aura/useLabelContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useProfiles } from '@/hooks/useProfiles';
import { useIsCompact } from '@/hooks/useTheme';

import { ChatList } from './ChatList';
import { ChatToolbar } from './ChatToolbar';
import { ChatWelcome } from './ChatWelcome';
import { Composer } from './Composer';
import { LabelPickerSheet } from './LabelPickerSheet';

/** A profile switch resets everything except each profile's unsent text. */
export function AuraScreen() {
  const { id } = useProfiles().activeProfile;
  const [draftsByProfileId, setDraftsByProfileId] = useState<Record<string, string>>({});
  return (
    <ProfileChat
      key={id}
      profileId={id}
      draft={draftsByProfileId[id] ?? ''}
      onChangeDraft={(draft) => setDraftsByProfileId((drafts) => ({ ...drafts, [id]: draft }))}
    />
  );
}

interface ProfileChatProps {
  profileId: string;
  draft: string;
  onChangeDraft(draft: string): void;
}

function ProfileChat({ profileId, draft, onChangeDraft }: ProfileChatProps) {
  const chat = useChat(profileId);
  const isOnline = useIsOnline();
  const isCompact = useIsCompact();
  const [label, setLabel] = useLabelContext();
  // `question` is asked again once a label is picked.
  const [picker, setPicker] = useState<{ question?: ChatMessage } | null>(null);

  const exchanges = chat.query.data?.exchanges ?? [];
  const isEmpty = exchanges.length === 0;
  const suggestions = listSuggestedQuestions(label, exchanges);
  const askQuestion = (text: string, onStored?: () => void) =>
    chat.askQuestion({ text, label }, onStored);

  function pickLabel(pickedLabel: ChatLabel): void {
    setLabel(pickedLabel);
    setPicker(null);
    if (picker?.question) chat.askQuestion({ text: picker.question.text, label: pickedLabel });
  }

  return (
    <TabScreen
      title="Aura"
      subtitle={isEmpty && !isCompact ? 'App help and label quotes' : undefined}
      hasOwnScrolling
      headerContent={
        <ChatToolbar
          label={label}
          onPickLabel={() => setPicker({})}
          onRemoveLabel={() => setLabel(null)}
          onClear={isEmpty ? undefined : chat.clearChat}
        />
      }
      footer={
        <Composer
          draft={draft}
          onChangeDraft={onChangeDraft}
          suggestions={isEmpty || !isOnline ? [] : suggestions}
          onAsk={askQuestion}
        />
      }
    >
      <View style={chat.query.isSuccess ? { flex: 1 } : pageContent}>
        <QueryView query={chat.query}>
          {() =>
            isEmpty ? (
              <ChatWelcome isOnline={isOnline} suggestions={suggestions} onAsk={askQuestion} />
            ) : (
              <ChatList
                chat={chat}
                exchanges={exchanges}
                isOnline={isOnline}
                onPickLabel={(question) => setPicker({ question })}
              />
            )
          }
        </QueryView>
      </View>
      {picker && <LabelPickerSheet onPick={pickLabel} onClose={() => setPicker(null)} />}
    </TabScreen>
  );
}
