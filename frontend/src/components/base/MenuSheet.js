import { View } from 'react-native';

import Button from './Button';
import ListRow from './ListRow';
import Overlay from './Overlay';
import Txt from './Txt';

/** `items` holds ListRow props; falsy entries are left out. */
export default function MenuSheet({ title, items, onClose, children }) {
  return (
    <Overlay docked label={title} onClose={onClose}>
      <Txt variant="heading" role="heading">
        {title}
      </Txt>
      {children}
      <View>
        {items.filter(Boolean).map(({ key, ...item }) => (
          <ListRow key={key ?? item.label} {...item} />
        ))}
      </View>
      <Button kind="outline" label="Close" onPress={onClose} />
    </Overlay>
  );
}
