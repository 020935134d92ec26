import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import { useState } from "react";
import { View } from "react-native";

import { t } from "../../i18n";
import Divider from "./Divider";
import Icon from "./Icon";
import Row from "./Row";
import SearchField from "./SearchField";
import Sheet from "./Sheet";
import StatusState from "./StatusState";

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 13;

/**
 * Chooses one of `options`, each `{ value, label, subtitle?, icon?, leading?, color? }`, and closes.
 * With `value` the options are radio buttons; without it they are a menu. A long list gets a search field.
 */
export default function OptionSheet({ options, value, onSelect, onClose, ...sheetProps }) {
  const [searchText, setSearchText] = useState("");

  function renderOption({ value: optionValue, label, ...rowProps }) {
    const isSelected = optionValue === value;
    const radioProps = value !== undefined && {
      role: "radio",
      "aria-checked": isSelected,
      trailing: (
        <Icon
          name={isSelected ? "checkmark-circle" : "ellipse-outline"}
          color={isSelected ? "primary" : "inputBorder"}
        />
      ),
    };

    function selectOption() {
      onClose();
      onSelect(optionValue);
    }

    return <Row key={String(optionValue)} title={label} onPress={selectOption} {...radioProps} {...rowProps} />;
  }

  if (options.length <= MAX_OPTION_COUNT_WITHOUT_SEARCH) {
    return (
      <Sheet {...sheetProps}>
        <View>{options.map(renderOption)}</View>
      </Sheet>
    );
  }

  const query = searchText.trim().toLowerCase();
  const matches = options.filter(({ label, subtitle = "" }) => `${label} ${subtitle}`.toLowerCase().includes(query));

  return (
    <Sheet isTall {...sheetProps}>
      <SearchField placeholder={t("common.search")} value={searchText} onChange={setSearchText} />
      <BottomSheetFlatList
        data={matches}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<StatusState status="noResults" isCompact />}
      />
    </Sheet>
  );
}
