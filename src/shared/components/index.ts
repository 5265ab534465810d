export { Divider } from 'react-native-paper';

export { ClubImage } from './art/ClubImage';
export { CourtArt } from './art/CourtArt';
export { Logo } from './art/Logo';
export { Button, type ButtonProps } from './controls/Button';
export { Chip } from './controls/Chip';
export { ChipGroup, type ChipOption, MultiChipGroup } from './controls/ChipGroup';
export { DateStrip } from './controls/DateStrip';
export { IconButton } from './controls/IconButton';
export { OptionCard, OptionRow } from './controls/OptionCard';
export { PickerButton } from './controls/PickerButton';
export { SearchField } from './controls/SearchField';
export { Stepper } from './controls/Stepper';
export { SwitchRow } from './controls/SwitchRow';
export { Touchable } from './controls/Touchable';
export { Avatar, AvatarStack } from './display/Avatar';
export { Card, HighlightCard, ListCard } from './display/Card';
export { DateTile } from './display/DateTile';
export { Icon, type IconName, IconTile } from './display/Icon';
export { ListRow } from './display/ListRow';
export { ProgressBar } from './display/ProgressBar';
export { StatTile } from './display/StatTile';
export { Tag, type TagProps } from './display/Tag';
export { Caption, Text } from './display/Text';
export type { Tone } from './display/tones';
export { ValueRow } from './display/ValueRow';
export { EmptyState } from './feedback/EmptyState';
export { ErrorNotice } from './feedback/ErrorNotice';
export { Notice } from './feedback/Notice';
export { QueryFallback, QueryView } from './feedback/QueryView';
export { Spinner } from './feedback/Skeleton';
export { ToastHost } from './feedback/ToastHost';
export {
  ChipField,
  MultiChipField,
  StepperField,
  SwitchField,
  weekdayOptions,
  WeekdaysField,
} from './forms/choiceFields';
export { Field } from './forms/Field';
export { DateField, SelectField, TimeField } from './forms/pickerFields';
export {
  DecimalField,
  IntegerField,
  MoneyField,
  MultilineField,
  TextField,
} from './forms/textFields';
export { ActionBar } from './layout/ActionBar';
export { FormScreen } from './layout/FormScreen';
export { BackButton } from './layout/Header';
export { PagedList } from './layout/PagedList';
export { Screen } from './layout/Screen';
export { ScreenLoader } from './layout/ScreenLoader';
export { ScrollContent } from './layout/ScrollContent';
export { SectionHeader, SectionLabel } from './layout/SectionHeader';
export { Row, Stack } from './layout/Stack';
export { UpcomingAndPastList } from './layout/UpcomingAndPastList';
export { VirtualList } from './layout/VirtualList';
export { ChipTabBar } from './navigation/ChipTabBar';
export { TabBar } from './navigation/TabBar';
export { ActionSheet, type SheetAction } from './sheets/ActionSheet';
export { BottomSheet } from './sheets/BottomSheet';
export { ConfirmSheet } from './sheets/ConfirmSheet';
export { DateSheet } from './sheets/DateSheet';
export { type SelectOption, SelectSheet } from './sheets/SelectSheet';
export { SheetList } from './sheets/SheetList';
export { TimeSheet } from './sheets/TimeSheet';
export { ThemeProvider } from './ThemeProvider';
