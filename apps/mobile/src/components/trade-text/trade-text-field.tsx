import { getStringAsync } from 'expo-clipboard';
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';

interface TradeTextFieldProps {
  initialText: string;
  onChange: (text: string) => void;
  onSubmit: () => void;
}

/** Holds its own text: a phone's sheet gets new props a frame late, which would move the cursor. */
export function TradeTextField({ initialText, onChange, onSubmit }: TradeTextFieldProps) {
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string | null>(null);

  function change(typed: string) {
    setText(typed);
    setError(null);
    onChange(typed);
  }

  async function paste() {
    const pasted = await getStringAsync().catch(() => '');
    if (pasted) change(pasted);
    else setError('Nothing to paste. Copy a trade first, or paste straight into the box.');
  }

  return (
    <View className="gap-2 px-4 pb-2">
      <TextField
        label="The trade"
        placeholder="my … for their …"
        multiline
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        blurOnSubmit
        error={error}
        value={text}
        onChangeText={change}
        onSubmitEditing={onSubmit}
        className="max-h-32 web:resize-none"
      />
      {text === '' && (
        <Button
          label="Paste"
          variant="outline"
          icon={ClipboardTextIcon}
          onPress={() => void paste()}
        />
      )}
    </View>
  );
}
