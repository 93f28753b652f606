import { CloseButton, TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { mdiMagnify } from '@mdi/js';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useShortcuts } from '../hooks/useShortcuts';
import { Icon } from './Icon';

const DEBOUNCE_MS = 300;
const MAX_QUERY_LENGTH = 254;

interface SearchFieldProps {
  label: string;
  placeholder: string;
  searchText: string;
  onSearch: (searchText: string) => void;
}

export function SearchField({
  label,
  placeholder,
  searchText,
  onSearch,
}: SearchFieldProps): ReactElement {
  const inputRef = useRef<HTMLInputElement>(null);
  const [inputText, setInputText] = useState(searchText);
  const scheduleSearch = useDebouncedCallback(onSearch, DEBOUNCE_MS);

  useShortcuts({ '/': () => inputRef.current?.select() });

  // Navigation can change searchText; while the field has focus, the typed text is newer.
  useEffect(() => {
    if (document.activeElement !== inputRef.current) {
      setInputText(searchText);
    }
  }, [searchText]);

  function changeText(text: string): void {
    setInputText(text);
    scheduleSearch(text.trim());
  }

  return (
    <TextInput
      ref={inputRef}
      role="searchbox"
      size="md"
      aria-label={label}
      placeholder={placeholder}
      autoComplete="off"
      spellCheck={false}
      maxLength={MAX_QUERY_LENGTH}
      value={inputText}
      onChange={event => changeText(event.currentTarget.value)}
      leftSection={<Icon path={mdiMagnify} />}
      rightSection={
        inputText !== '' && (
          <CloseButton
            aria-label="Clear search"
            onClick={() => changeText('')}
          />
        )
      }
    />
  );
}
