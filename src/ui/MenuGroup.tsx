import { Children, Fragment, isValidElement, type ReactElement } from 'react';

import { Card } from './Card';
import { Divider } from './Divider';
import { Section, type SectionProps } from './Section';

interface MenuGroupProps extends SectionProps {
  dividerInset?: number;
}

export function MenuGroup({ dividerInset = 50, children, ...props }: MenuGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Section {...props}>
      <Card padded={false}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider inset={dividerInset} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}
