import { Button, Drawer } from 'antd';
import { Menu } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { StaffName } from '../session/staff-name';
import { SideMenu } from './side-menu';

export function MenuDrawer(): ReactNode {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <Button
        type="text"
        aria-label="菜单"
        icon={<Menu size={20} />}
        onClick={() => setOpen(true)}
      />
      <Drawer
        open={open}
        placement="left"
        size={264}
        title={<StaffName />}
        styles={{ body: { padding: 4 } }}
        onClose={close}
      >
        <SideMenu onChoose={close} />
      </Drawer>
    </>
  );
}
