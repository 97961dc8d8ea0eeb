import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { colors } from '@/lib/theme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { CANCEL, MenuContext, type Menu } from './useActionMenu';

/** In a browser the action sheet library logs an error at each opening, and drops a click made while it slides in. */
export function MenuProvider({ children }: { children: ReactElement }): ReactElement {
  const [menu, setMenu] = useState<Menu>();
  const close = (): void => setMenu(undefined);

  return (
    <MenuContext value={setMenu}>
      {children}
      {menu && (
        <Sheet visible title={menu.title ?? 'Choose'} onClose={close}>
          <View>
            {[...menu.actions, CANCEL].map(({ label, icon, destructive, onPress }, index) => (
              <Row
                key={index}
                accessibilityLabel={label}
                title={
                  <Text variant="heading" tone={destructive ? 'loss' : 'primary'}>
                    {label}
                  </Text>
                }
                leading={icon && <Icon name={icon} color={destructive ? colors.loss : colors.text} />}
                onPress={() => {
                  close();
                  onPress();
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </MenuContext>
  );
}
