import factory

from accounts.models import Role, User
from regions.tests.factories import RegionFactory

PASSWORD = "mango-tree-42"


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User
        skip_postgeneration_save = True

    name = factory.Sequence(lambda index: f"User {index}")
    phone = factory.Sequence(lambda index: f"9{index:09}")
    role = Role.WORKER
    region = factory.SubFactory(RegionFactory)
    password = factory.django.Password(PASSWORD)

    @factory.post_generation
    def centres(self, create, centres, **kwargs):
        for centre in centres or []:
            self.assignments.create(centre=centre)
