import { Button, Flex, Result } from 'antd';

const homeButton = (
  <Button type="primary" href={import.meta.env.BASE_URL}>
    返回首页
  </Button>
);

export const notFound = <Result title="页面不存在" subTitle="请核对地址。" extra={homeButton} />;

export const forbidden = (
  <Result title="不能查看此页面" subTitle="你的角色没有权限，请联系管理员。" extra={homeButton} />
);

export const crashed = (
  <Result
    status="warning"
    title="页面出错了"
    subTitle="请刷新重试。如果仍然出错，请联系管理员。"
    extra={
      <Flex justify="center" gap={8}>
        <Button onClick={() => location.reload()}>刷新页面</Button>
        {homeButton}
      </Flex>
    }
  />
);
